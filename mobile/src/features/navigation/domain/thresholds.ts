/** Every tunable value of guidance. `npm run benchmark:navigation` measures their effect. */
export const THRESHOLDS = {
  gps: {
    /** The other tolerances allow for this accuracy. A fix's excess over it is its uncertainty. */
    nominalAccuracyM: 20,
    /** Nearly every fix is within this multiple of its reported accuracy. */
    maxErrorFactor: 2,
    weakAccuracyM: 30,
    lostAfterS: 20,
    /** An older fix, as in a late batch, moves the vehicle but causes no speech or reroute. */
    maxEffectAgeS: 10,
    /** A fix older than the last by more than this means that the clock was set back. */
    maxReorderS: 60,
    /** How much farther than its speed explains a fix may move before it counts as a jump. */
    jumpToleranceM: 35,
    /** A jump that lasts longer is real movement. */
    maxBurstS: 5.5,
  },
  motion: {
    minMovingSpeedMps: 1,
    maxSpeedMps: 25,
    /** Over a longer interval, the speeds at its two ends say little about the distance driven. */
    maxSteadyIntervalS: 10,
    /** Allows for driving faster between two fixes than at either of them. */
    travelMarginFactor: 1.5,
    /** Without a reported heading, the course between two fixes needs this speed and distance. */
    minCourseSpeedMps: 2.5,
    minCourseDisplacementM: 5,
    /** The time constant of the speed that is inferred from progress, for fixes that report none. */
    speedSmoothingTimeS: 30,
  },
  /** A stopped vehicle still points the way it last drove. Walking with the phone is slower. */
  parkedHeading: { minSpeedMps: 2.5, maxDistanceM: 50, maxAgeS: 600 },
  /** Two positions give a direction if they are a baseline apart. */
  track: { minBaselineM: 30, pointsPerBaseline: 3, maxPointCount: 30 },
  matching: {
    maxOffsetM: 50,
    /** Progress only increases, so noise carries it ahead of a parked vehicle. */
    maxParkedOffsetM: 75,
    /** The offset limit and the search window grow by this multiple of a fix's uncertainty. */
    uncertaintyFactor: 2.5,
    /** The search covers this much more than the vehicle can have driven, for GPS noise. */
    searchMarginM: 50,
    /** The cost, in metres of offset, of a position a whole search window from the expected one. */
    progressPenaltyM: 30,
    /** The cost, in metres of offset, of a segment that runs against the vehicle's heading. */
    headingPenaltyM: 40,
    /** The time constant with which uncertain fixes correct the progress that speed predicts. */
    smoothingTimeS: 25,
  },
  offRoute: {
    minFixCount: 3,
    /** Longer than a burst of bad fixes. */
    minDurationS: 7,
    minRerouteIntervalS: 5,
    /** The server starts a route at a road up to this far from the vehicle. */
    maxStartDistanceM: 500,
    /** How far progress is taken back for a vehicle that drives along the route behind it. */
    maxRewindM: 300,
    /** Outside the search window, a vehicle is on the route only if its heading is this close. */
    maxRejoinAngleDeg: 45,
    /** Beyond the search window, its offset must also be this small. */
    maxRejoinOffsetM: 20,
  },
  uTurn: {
    /** The route's first metres, in which driving the other way calls for a U-turn. */
    departureLengthM: 50,
    /** They are this much longer if the route doubles back beside its start. */
    hairpinLengthM: 175,
    /** The polyline's rounding distorts the bearing of a shorter segment. */
    minSegmentLengthM: 3,
    lookaheadM: 25,
    minOpposedAngleDeg: 110,
    maxAlignedAngleDeg: 45,
    minOpposedFixCount: 2,
    /** Without an opposed heading, the time off the route: six fixes at 1 s, or two at 5 s. */
    minDeviationS: 4.5,
    /** A vehicle that is faster at two consecutive fixes has not turned round between them. */
    maxSpeedMps: 6,
    /** Then a reroute follows, or U-turns could alternate between two wrong roads of a junction. */
    maxTurnCount: 2,
    /** A vehicle reverses its heading within this distance, and a hairpin does not. */
    trailSpacingM: 12,
    /** The angle to the trail that ends a U-turn, and the one that still counts as driving back. */
    minTurnAngleDeg: 145,
    minRetraceAngleDeg: 125,
    /** Following the route this far also ends a U-turn. */
    minFollowedM: 15,
    /** A route leads back to an earlier position if it misses it by this part of its distance. */
    maxRetraceOffsetFraction: 0.6,
    /** How far from the start the driver may look for a place to turn without being off route. */
    maxDistanceM: 200,
  },
  announcement: {
    /** A GPS gap of 30 s, and the interval between fixes on either side of it. */
    aheadLeadTimeS: 40,
    minAheadDistanceM: 250,
    /** The interval between fixes with the screen off. */
    maxFixIntervalS: 5,
    speechDurationS: 3,
    /** How far the vehicle can be ahead of its matched position, at the nominal accuracy. */
    positionErrorM: 20,
    /** Steps that follow another within this distance are spoken with it. */
    thenDistanceM: 100,
    maxThenStepCount: 2,
    /** At a turn, so is a step within this time, which a GPS gap could otherwise hide. */
    thenLeadTimeS: 30,
    /** A maneuver stays the next step until it is this far behind, since progress can run ahead. */
    passedDistanceM: 5,
  },
  arrival: {
    distanceM: 30,
    /** After arriving, the driver may move this far to park or find the passenger. */
    areaRadiusM: 200,
    /** A stop farther than this from the route's end has no mapped road. */
    maxRoadDistanceM: 50,
  },
  closure: {
    approachDistanceM: 300,
    /** Away from the route, a closure is ahead if it lies within this angle of the heading. */
    maxAheadAngleDeg: 60,
    /** How far outside a closure the route back from it starts. */
    entryMarginM: 10,
    /** A diversion starts where the vehicle will be after this time, when the response arrives. */
    responseTimeS: 3,
  },
} as const;
