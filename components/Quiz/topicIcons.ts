import type { IconName } from '@/components/Icon';
import type { CaseSubject } from '@/domain/content/catalogue';

const BANK_ICONS: Record<string, IconName> = {
  'weights-and-dimensions': 'maximize',
  'drivers-hours': 'clock',
  'braking-systems': 'disc',
  'the-driver': 'user',
  'carrying-passengers': 'users',
  'the-road': 'map',
  incidents: 'life-buoy',
  'vehicle-condition': 'tool',
  'leaving-the-vehicle': 'log-out',
  'restricted-view': 'eye',
  'essential-documents': 'file-text',
  'environmental-issues': 'wind',
  'other-road-users': 'git-merge',
  'road-and-traffic-signs': 'octagon',
};

export function getBankIcon(bankId: string): IconName {
  return BANK_ICONS[bankId] ?? 'list';
}

export const CASE_SUBJECT_ICONS: Record<CaseSubject, IconName> = {
  passengers: 'users',
  'hours-and-tachographs': 'clock',
  'vehicle-and-loading': 'tool',
  'road-and-weather': 'cloud-rain',
  accessibility: 'user-check',
  emergencies: 'life-buoy',
  'health-and-fitness': 'heart',
  'law-and-international': 'globe',
};
