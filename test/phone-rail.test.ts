import { phoneWorkOf } from '../scripts/phone-rail';

test.each([
  ['run:ios', 'build'],
  ['export:embed --platform android --dev false', 'build'],
  ['export', 'build'],
  ['export -p web -p ios', 'build'],
  ['export --platform web --output-dir dist/web', null],
  ['export --platform=web', null],
  ['start -p 8081', 'development'],
  ['config', null],
])('"expo %s" counts as %s', (args, work) => {
  expect(phoneWorkOf(args.split(' '))).toBe(work);
});
