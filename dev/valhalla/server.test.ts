import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import landmarks from '../../server/dev/landmarks.json';
import { createActor } from './graph';
import { startValhallaServer } from './server';

const TOWN_CENTER = { label: 'Town centre', lat: 7.365, lng: 80.617 };
const MARKET_LANE_START = { lat: 7.3665, lng: 80.6155 };
const MARKET_LANE_END = { lat: 7.3694, lng: 80.6153 };

let valhalla;

before(async () => {
  valhalla = await startValhallaServer(await createActor(), 0);
});

after(() => valhalla.server.close());

async function requestRoute(from, to) {
  const locations = [from, to].map(({ lat, lng }) => ({ lat, lon: lng, search_cutoff: 30 }));
  const body = JSON.stringify({ locations, costing: 'motor_scooter' });
  const response = await fetch(`${valhalla.url}/route`, { method: 'POST', body });
  return response.json();
}

async function listManeuvers(from, to) {
  return (await requestRoute(from, to)).trip.legs[0].maneuvers;
}

test('every landmark is within 30 m of a sample road and reachable from every other', async () => {
  const locations = [TOWN_CENTER, ...landmarks];
  for (const from of locations) {
    for (const to of locations) {
      const { error } = await requestRoute(from, to);
      assert.equal(error, undefined, `${from.label} to ${to.label}: ${error}`);
    }
  }
});

test('the town centre is on the A9', async () => {
  const [departure] = await listManeuvers(TOWN_CENTER, MARKET_LANE_START);
  assert.ok(departure.street_names.includes('AA009'));
});

test('Market Lane is one-way', async () => {
  const forward = await requestRoute(MARKET_LANE_START, MARKET_LANE_END);
  const backward = await requestRoute(MARKET_LANE_END, MARKET_LANE_START);
  assert.ok(backward.trip.summary.length > 2 * forward.trip.summary.length);
});

test('the roundabout runs clockwise, so a right turn is its third exit', async () => {
  const southOfRoundabout = { lat: 7.3498, lng: 80.6139 };
  const eastOfRoundabout = { lat: 7.3498, lng: 80.6179 };
  const [, entry] = await listManeuvers(southOfRoundabout, eastOfRoundabout);
  assert.equal(entry.roundabout_exit_count, 3);
});

test("a failure has Valhalla's error format", async () => {
  const actual = await requestRoute(TOWN_CENTER, { lat: 7.9, lng: 80.617 });
  assert.deepEqual(actual, {
    error_code: 171,
    error: 'No suitable edges near location',
    status_code: 400,
    status: 'Bad Request',
  });
});

test('/status lists the route action', async () => {
  const status = await (await fetch(`${valhalla.url}/status`)).json();
  assert.ok(status.available_actions.includes('route'));
});

test('a vector tile of the town is served to any origin', async () => {
  const response = await fetch(`${valhalla.url}/tiles/14/11860/7855.mvt`);
  assert.equal(response.headers.get('Access-Control-Allow-Origin'), '*');
  assert.match(await response.text(), /road_class/);
});

test('a missing data file is named in the error', async () => {
  await assert.rejects(createActor('missing.osm'), /OSM_DATA_PATH .*missing\.osm does not exist/);
});
