import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { MaxFontScaleContext, Text } from './Text';

function renderText(text: string, fontScale = 1) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<Text maxFontSizeMultiplier={1.5}>{text}</Text>);
  return screen.getByText(text);
}

it.each([
  ['முஹம்மது', 'NotoSansTamil_400Regular'],
  ['නුවන්', 'NotoSansSinhala_500Medium'],
])('sets %s in %s', (text, fontFamily) => {
  expect(renderText(text)).toHaveStyle({ fontFamily });
});

it('leaves a font scale within the limit to the phone', () => {
  const actual = renderText('Fathima', 1.3);

  expect(actual).toHaveProp('allowFontScaling', true);
  expect(actual).toHaveStyle({ fontSize: 16, lineHeight: 22 });
});

it('limits the line height together with the font size', () => {
  const actual = renderText('Fathima', 2);

  expect(actual).toHaveProp('allowFontScaling', false);
  expect(actual).toHaveStyle({ fontSize: 24, lineHeight: 33 });
});

it('applies the limit of its subtree when that is lower than its own', () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });

  render(
    <MaxFontScaleContext value={1.25}>
      <Text maxFontSizeMultiplier={1.5}>Fathima</Text>
    </MaxFontScaleContext>,
  );

  expect(screen.getByText('Fathima')).toHaveStyle({ fontSize: 20 });
});
