import { getCenter, holdDrag, holdSwipe, swipeBar } from '@/scripts/app-driver';

// Each state is a scenario followed by steps. A step receives the page and the translate function.

const findControl = (page, name) =>
  page
    .locator('[role=button], [role=tab], [role=radio], [role=switch]')
    .and(page.getByLabel(name))
    .filter({ visible: true })
    .last();
const findInput = (page, name) => page.getByRole('textbox', { name, exact: true }).last();

const press = (key, values) => (page, t) => findControl(page, t(key, values)).click();
const pressMatching = (pattern) => (page) =>
  page.getByRole('button', { name: pattern }).first().click();
const type = (key, text, values) => (page, t) => findInput(page, t(key, values)).fill(text);
const waitForText = (key) => (page, t) => page.getByText(t(key)).first().waitFor();
const swipe = (testId) => (page) => swipeBar(page, testId);
const scrollTo = (key) => (page, t) =>
  page
    .getByText(t(key), { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
const search = (text) => async (page, t) => {
  await findInput(page, t('zoneEditor.search')).fill(text);
  await page.keyboard.press('Enter');
};
const pickOption = (key, index) => (page, t) =>
  page.getByRole('combobox', { name: t(key) }).selectOption({ index });

const waitForFix = (page) => page.getByTestId('map').waitFor();
const swipeFirstRow = async (page) => {
  const row = page.getByRole('button', { name: /¥/ }).first();
  await holdDrag(page, await getCenter(row), { x: -120, y: 0 });
  await page.mouse.up();
};
const holdFirstRule = async (page) => {
  const handle = page.getByLabel(/Reorder|顺序/).first();
  await holdDrag(page, await getCenter(handle));
  await page.waitForTimeout(300);
  const { x, y } = await getCenter(handle);
  await page.mouse.move(x, y + 110, { steps: 12 });
};

const HISTORY = [press('tabs.history')];
const DETAIL = [...HISTORY, pressMatching(/¥/)];
const RULES = [press('tabs.rules')];
const NEW_RULE = [...RULES, press('rules.add')];
const MALL_RULE = [...RULES, pressMatching(/Riverside|滨河|Wangfujing|北京市/)];
const AIRPORT_RULE = [...RULES, pressMatching(/Airport|机场/)];
const NEW_ZONE = [...MALL_RULE, press('ruleEditor.addZone')];
const MALL_ZONE = [...MALL_RULE, pressMatching(/P2/)];
const SETTINGS = [(page) => page.getByRole('tab').last().click()];
const REMINDERS = [...SETTINGS, pressMatching(/^(Reminders|提醒),/)];
const AUTOMATION = [...SETTINGS, press('automation.title')];
const FIVE_TIERS = [
  ...[1, 2, 3].map(() => press('ruleEditor.addTier')),
  ...[2, 3, 4].map((number) => type('ruleEditor.tierBound', String(number * 120), { number })),
  ...[3, 4, 5].map((number) => type('ruleEditor.tierPrice', String(7 - number), { number })),
];
const openGuide = (trigger, action) => [
  ...AUTOMATION,
  press(`automation.triggers.${trigger}`),
  press(`automation.guideTitles.${action}`),
  scrollTo('automation.guide'),
];

export const SCREEN_STATES = {
  'idle-not-requested': ['fresh-install'],
  'idle-locating': ['no-gps'],
  'idle-zone-matched': ['sample', waitForFix, press('idle.minutesAgo', { minutes: 10 })],
  'idle-default-rule': ['outside-zones', waitForFix],
  'idle-choose-rule': ['sample', press('ticket.changeRule')],
  'idle-rule-chosen': [
    'sample',
    press('ticket.changeRule'),
    (page) => page.getByRole('radio', { name: /Airport|机场/ }).click(),
  ],
  'idle-location-denied': ['location-denied'],
  'idle-no-fix': ['no-gps', waitForText('idle.noFix')],
  'idle-custom-offset': ['sample', press('idle.custom'), pickOption('idle.offsetTitle', 45)],
  'idle-offsets-limited': ['just-ended', waitForFix],
  'idle-long-names': ['long-names', swipe('end-bar'), press('common.done'), waitForFix],

  'swipe-dragging': ['sample', waitForFix, (page) => holdSwipe(page, 'start-bar', 0.4)],
  'swipe-past-threshold': ['paid-time', (page) => holdSwipe(page, 'end-bar', 0.93)],
  'swipe-pending': ['writes-stall', waitForFix, swipe('start-bar')],
  'swipe-failed': ['writes-fail', waitForFix, swipe('start-bar')],

  'ticket-locating': ['no-gps', swipe('start-bar')],
  'ticket-first-use': ['fresh-install', swipe('start-bar'), waitForFix],
  'ticket-free-period': ['free-period'],
  'ticket-free-period-ending': ['free-period-ending'],
  'ticket-paid-time': ['paid-time'],
  'ticket-cap-reached': ['cap-reached'],
  'ticket-three-days': ['three-days'],
  'ticket-no-coordinates': ['no-coordinates'],
  'ticket-address-unavailable': ['no-address', waitForText('common.addressUnavailable')],
  'ticket-notifications-denied': ['notifications-denied'],
  'ticket-muted': ['muted'],
  'ticket-rule-updated': ['rule-updated'],
  'ticket-edit-start': ['paid-time', press('ticket.editStart')],
  'ticket-change-rule': ['paid-time', press('ticket.changeRule')],
  'ticket-note': ['paid-time', pressMatching(/B2/)],
  'ticket-directions-failed': [
    'no-maps-app',
    press('ticket.walkToCar'),
    scrollTo('errors.directionsFailed'),
  ],
  'ticket-long-names': ['long-names'],

  'summary-free': ['free-period', swipe('end-bar')],
  'summary-standard': ['paid-time', swipe('end-bar')],
  'summary-tiered': ['tiered-time', swipe('end-bar')],
  'summary-capped': ['cap-reached', swipe('end-bar')],
  'summary-three-days': ['three-days', swipe('end-bar')],
  'summary-edit-end': ['three-days', swipe('end-bar'), press('summary.editEnd')],

  'history-empty': ['fresh-install', ...HISTORY],
  'history-populated': ['sample', ...HISTORY],
  'history-row-swiped': ['sample', ...HISTORY, swipeFirstRow],
  'history-long-names': ['long-names', ...HISTORY],
  'history-delete': ['sample', ...DETAIL, press('history.deleteRecord')],
  'detail-top': ['just-ended', ...DETAIL],
  'detail-location': ['just-ended', ...DETAIL, scrollTo('history.where')],
  'detail-no-coordinates': ['ended-without-location', ...DETAIL, scrollTo('history.where')],
  'detail-overnight': ['ended-overnight', ...DETAIL],
  'detail-edit-end': ['just-ended', ...DETAIL, press('summary.editEnd')],
  'detail-long-names': ['long-names', ...DETAIL],

  'rules-default-only': ['fresh-install', ...RULES],
  'rules-several': ['sample', ...RULES],
  'rules-dragging': ['sample', ...RULES, holdFirstRule],
  'rules-long-names': ['long-names', ...RULES],
  'editor-new': ['sample', ...NEW_RULE],
  'editor-standard': ['sample', ...MALL_RULE],
  'editor-chart-and-zones': ['sample', ...MALL_RULE, scrollTo('ruleEditor.chart')],
  'editor-billing-step': ['sample', ...MALL_RULE, press('ruleEditor.billingStep')],
  'editor-five-tiers': ['sample', ...AIRPORT_RULE, ...FIVE_TIERS, scrollTo('ruleEditor.price')],
  'editor-invalid': [
    'sample',
    ...NEW_RULE,
    type('ruleEditor.name', '1'.repeat(31)),
    type('ruleEditor.freePeriod', '2000'),
    type('ruleEditor.perHour', '1,000'),
    type('ruleEditor.cap', '0'),
  ],
  'editor-default-rule': [
    'sample',
    ...RULES,
    press('common.defaultRule'),
    scrollTo('ruleEditor.chart'),
  ],
  'editor-no-zones': ['sample', ...NEW_RULE, scrollTo('ruleEditor.zones')],
  'editor-delete': ['sample', ...MALL_RULE, press('ruleEditor.deleteRule')],
  'editor-discard': ['sample', ...MALL_RULE, type('ruleEditor.cap', '45'), press('common.close')],
  'editor-keyboard-open': [
    'sample',
    ...MALL_RULE,
    // A browser has no keyboard, so the window shrinks by the height of one.
    (page) =>
      page.setViewportSize({ ...page.viewportSize(), height: page.viewportSize().height - 290 }),
    type('ruleEditor.cap', '45'),
    scrollTo('ruleEditor.price'),
  ],

  'zone-new': ['no-gps', ...NEW_ZONE],
  'zone-editing': ['sample', ...MALL_ZONE],
  'zone-searching': [
    'sample',
    ...MALL_ZONE,
    (page) => page.clock.pauseAt(Date.now() + 5000),
    search('T2'),
  ],
  'zone-no-result': ['sample', ...NEW_ZONE, search('999'), waitForText('zoneEditor.noResult')],
  'zone-offline': ['offline', ...NEW_ZONE, search('T2'), waitForText('zoneEditor.offline')],
  'zone-no-map': ['android-without-map', ...NEW_ZONE],

  'settings-overview': ['sample', ...SETTINGS],
  'settings-permission-needed': ['notifications-denied', ...SETTINGS],
  'reminders-idle': ['sample', ...REMINDERS],
  'reminders-active': ['free-period', ...REMINDERS],
  'reminders-permission-needed': ['notifications-denied', ...REMINDERS],
  'automation-empty': ['sample', ...AUTOMATION],
  'automation-filled': ['trusted-devices', ...AUTOMATION],
  'automation-add-device': ['sample', ...AUTOMATION, press('automation.addDevice')],
  'guide-carplay-start': ['sample', ...openGuide('carPlay', 'start')],
  'guide-carplay-end': ['sample', ...openGuide('carPlay', 'end')],
  'guide-bluetooth-start': [
    'trusted-devices',
    ...openGuide('bluetooth', 'start'),
    scrollTo('automation.runStep'),
  ],
  'guide-bluetooth-end': ['sample', ...openGuide('bluetooth', 'end')],
  about: ['sample', ...SETTINGS, press('settings.about')],

  'storage-damaged': ['storage-damaged', waitForFix],
  'storage-unreadable': ['storage-unreadable', ...HISTORY],
  'storage-newer': ['storage-newer', waitForFix],
  'storage-reset': ['storage-unreadable', press('storage.reset')],
  'error-boundary': ['crash', waitForText('crash.title')],
};
