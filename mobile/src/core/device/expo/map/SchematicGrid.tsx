import type { ReactNode } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';

import { ruler, toLocation, toPoint, TOWN_CENTER } from '@/core/geo/geometry';
import type { Location } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { getTextStyle } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/useTheme';

import type { MapPadding } from '../../mapView';
import { toPathData, type Projection } from './projection';
import type { MapSize } from './viewport';

const MIN_CELL_SIZE_DP = 40;
/** From the bottom left corner of the padded area to the centre of the compass. */
const LEGEND_INSET_DP = 32;

/** Returns the smallest of 1, 2, 5, 10, 20... metres that spans MIN_CELL_SIZE_DP. */
function getCellSizeM(metersPerDp: number): number {
  const minSizeM = MIN_CELL_SIZE_DP * metersPerDp;
  const magnitude = 10 ** Math.floor(Math.log10(minSizeM));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minSizeM) ?? 10);
}

/** The lines are fixed to the ground, so that they show the vehicle's movement. */
function createGridLines(center: Location, cellSizeM: number, radiusM: number): Location[][] {
  const cellCorner = toLocation(ruler.offset(toPoint(TOWN_CENTER), cellSizeM, cellSizeM));
  const latStep = cellCorner.lat - TOWN_CENTER.lat;
  const lngStep = cellCorner.lng - TOWN_CENTER.lng;
  const cellCount = Math.ceil(radiusM / cellSizeM);

  function getIntersection(row: number, column: number): Location {
    return {
      lat: (Math.round(center.lat / latStep) + row) * latStep,
      lng: (Math.round(center.lng / lngStep) + column) * lngStep,
    };
  }

  const offsets = Array.from({ length: 2 * cellCount + 1 }, (_, index) => index - cellCount);
  return offsets.flatMap((offset) => [
    [getIntersection(offset, -cellCount), getIntersection(offset, cellCount)],
    [getIntersection(-cellCount, offset), getIntersection(cellCount, offset)],
  ]);
}

interface SchematicGridProps {
  projection: Projection;
  size: MapSize;
  padding: MapPadding;
  hasLegend: boolean;
}

/** A ground grid. Its legend is a compass and a scale bar of one cell. */
export function SchematicGrid({
  projection,
  size,
  padding,
  hasLegend,
}: SchematicGridProps): ReactNode {
  const colors = useTheme().map;
  const { formatDistance } = useFormatters();
  const { center, headingDeg, metersPerDp } = projection;

  const cellSizeM = getCellSizeM(metersPerDp);
  const diagonalM = Math.hypot(size.width, size.height) * metersPerDp;
  const gridPathData = createGridLines(center, cellSizeM, diagonalM)
    .map((line) => toPathData(line, projection))
    .join('');
  const scaleLabel = formatDistance(cellSizeM);
  const { fontFamily } = getTextStyle('figureSmall', scaleLabel);
  const legendX = padding.left + LEGEND_INSET_DP;
  const legendY = size.height - padding.bottom - LEGEND_INSET_DP;

  return (
    <>
      <Path d={gridPathData} stroke={colors.street} strokeWidth={1.5} />
      {hasLegend && (
        <G transform={`translate(${legendX} ${legendY})`}>
          <Circle r={15} fill={colors.street} stroke={colors.streetCasing} />
          <G transform={`rotate(${-headingDeg})`}>
            <Path d="M-4 0L0 -10L4 0Z" fill={colors.closure} />
            <Path d="M-4 0L0 10L4 0Z" fill={colors.vehicleOffDuty} />
          </G>
          <Path
            d={`M24 4v5h${cellSizeM / metersPerDp}v-5`}
            fill="none"
            stroke={colors.label}
            strokeWidth={1.5}
          />
          <Text x={28} y={1} fontFamily={fontFamily} fontSize={12} fill={colors.label}>
            {scaleLabel}
          </Text>
        </G>
      )}
    </>
  );
}
