/** Time ranges in both languages. */
import { formatTimeRange } from './timeLabels';

test.each([
  [840, 960, '2–4 pm', '오후 2–4시'],
  [870, 960, '2:30–4 pm', '오후 2시 30분–4시'],
  [840, 965, '2–4:05 pm', '오후 2시–4시 5분'],
  [540, 660, '9–11 am', '오전 9–11시'],
  [540, 720, '9 am–12 pm', '오전 9시–낮 12시'],
  [720, 840, '12–2 pm', '낮 12시–오후 2시'],
  [720, 750, '12–12:30 pm', '낮 12시–12시 30분'],
  [1320, 1440, '10 pm–12 am', '오후 10시–밤 12시'],
  [540, 1440, '9 am–12 am', '오전 9시–밤 12시'],
  [0, 120, '12–2 am', '오전 0–2시'],
  [0, 1440, '12 am–12 am', '오전 0시–밤 12시'],
  [1380, 1500, '11 pm–1 am', '오후 11시–오전 1시'],
  [540, 1560, '9 am–2 am', '오전 9시–오전 2시'],
])('writes %i to %i as %s and %s', (startMin, endMin, english, korean) => {
  expect(formatTimeRange({ startMin, endMin }, 'en')).toBe(english);
  expect(formatTimeRange({ startMin, endMin }, 'ko')).toBe(korean);
});
