import { buildRule, buildZone, DEFAULT_RULE, MALL_POSITION } from '@/test/builders';

import { offsetCoordinates } from './coordinates';
import { convertFromMapDatum } from './map-datum';
import { matchRule } from './rule-matching';

const RULES = [
  DEFAULT_RULE,
  buildRule({ sortIndex: 1 }),
  buildRule({ id: 'street', sortIndex: 0 }),
];

test('the lower sortIndex wins where zones overlap', () => {
  const zones = [buildZone(), buildZone({ id: 'kerb', ruleId: 'street' })];
  expect(matchRule(RULES, zones, MALL_POSITION).rule.id).toBe('street');
});

test.each([
  [199, 'mall'],
  [201, DEFAULT_RULE.id],
])('a point %d m from the center of a 200 m zone matches rule %s', (distanceM, expectedId) => {
  expect(
    matchRule(RULES, [buildZone()], offsetCoordinates(MALL_POSITION, distanceM, 0)).rule.id,
  ).toBe(expectedId);
});

test('a zone whose rule is missing is ignored', () => {
  expect(matchRule(RULES, [buildZone({ ruleId: 'deleted' })], MALL_POSITION)).toEqual({
    rule: DEFAULT_RULE,
    zone: null,
  });
});

test("a selected rule does not take another rule's zone", () => {
  expect(matchRule(RULES, [buildZone()], MALL_POSITION, 'street')).toEqual({
    rule: RULES[2],
    zone: null,
  });
});

test('a 100 m zone drawn at a map point matches the fix taken there', () => {
  const zone = buildZone({
    ...convertFromMapDatum({ lat: 39.913345, lng: 116.384047 }),
    radiusM: 100,
  });
  expect(matchRule(RULES, [zone], { lat: 39.911954, lng: 116.377817 }).zone).toBe(zone);
});
