const UNIT_NAMES: Record<string, [singular: string, plural: string]> = {
  mph: ['mile per hour', 'miles per hour'],
  'km/h': ['kilometre per hour', 'kilometres per hour'],
  km: ['kilometre', 'kilometres'],
  m: ['metre', 'metres'],
  cm: ['centimetre', 'centimetres'],
  mm: ['millimetre', 'millimetres'],
  kg: ['kilogram', 'kilograms'],
  t: ['tonne', 'tonnes'],
  mg: ['milligram', 'milligrams'],
  ml: ['millilitre', 'millilitres'],
  ft: ['foot', 'feet'],
  rpm: ['rev per minute', 'revs per minute'],
  '°C': ['degree Celsius', 'degrees Celsius'],
};

const QUANTITY_PATTERN = /(\d[\d,.]*) ?(mph|km\/h|km|cm|mm|kg|mg|ml|ft|rpm|°C|m|t)\b/g;
const CLOCK_TIME_PATTERN = /\b([01]\d|2[0-3]):([0-5]\d)\b/g;
const FEET_AND_INCHES_PATTERN = /(\d+)'[ -]?(\d+)"/g;
const INITIALISM_PATTERN = /\b(AETR|ABS|AED|CPC|CPR|DVLA|DVSA|EU|GB|PCV|PSV|UK)\b/g;

/** Rewrites units, 24-hour times and initialisms, which speech engines otherwise misread. */
export function convertToSpokenText(text: string): string {
  return text
    .replace(CLOCK_TIME_PATTERN, (_match, hours: string, minutes: string) =>
      getSpokenTime(Number(hours), Number(minutes)),
    )
    .replace(FEET_AND_INCHES_PATTERN, '$1 feet $2 inches')
    .replace(QUANTITY_PATTERN, (_match, amount: string, unit: string) => {
      return `${amount} ${UNIT_NAMES[unit]?.[amount === '1' ? 0 : 1] ?? unit}`;
    })
    .replace(/(\d)½/g, '$1 and a half')
    .replace(INITIALISM_PATTERN, (initialism) => [...initialism].join(' '))
    .trim();
}

function getSpokenTime(hours: number, minutes: number): string {
  if (minutes === 0 && hours === 0) return 'midnight';
  if (minutes === 0 && hours === 12) return 'midday';
  const minuteText = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `${hours % 12 || 12}${minuteText} ${hours < 12 ? 'AM' : 'PM'}`;
}
