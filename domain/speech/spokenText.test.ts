import { convertToSpokenText } from './spokenText';

test.each([
  ['at 06:30', 'at 6:30 AM'],
  ['by 21:00', 'by 9 PM'],
  ['from 00:00 to 12:00', 'from midnight to midday'],
  ['at 00:15', 'at 12:15 AM'],
  ['60 mph', '60 miles per hour'],
  ['100 km/h', '100 kilometres per hour'],
  ['4.4 m high', '4.4 metres high'],
  ['1 mm of tread', '1 millimetre of tread'],
  ['18,000 kg', '18,000 kilograms'],
  [`14'-6"`, '14 feet 6 inches'],
  ['2½ hours', '2 and a half hours'],
  ['AETR rules', 'A E T R rules'],
  ['45 minutes on the M6', '45 minutes on the M6'],
])('speaks "%s" as "%s"', (text, expected) => {
  expect(convertToSpokenText(text)).toBe(expected);
});
