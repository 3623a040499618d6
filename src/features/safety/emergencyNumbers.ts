import type locale from './locales/en.json';

export type SafetyCountry = keyof typeof locale.countries;

export interface EmergencyNumber {
  service: keyof typeof locale.services;
  phoneNumber: string;
}

interface CountryNumbers {
  emergency: EmergencyNumber[];
  other?: EmergencyNumber[];
}

export const NUMBERS_BY_COUNTRY: Record<SafetyCountry, CountryNumbers> = {
  AU: {
    emergency: [{ service: 'all', phoneNumber: '000' }],
    // 106 is absent because it works only from a teletypewriter.
    other: [
      { service: 'mobile', phoneNumber: '112' },
      { service: 'poisons', phoneNumber: '13 11 26' },
      { service: 'stormAndFlood', phoneNumber: '132 500' },
      { service: 'policeAssistance', phoneNumber: '131 444' },
      { service: 'nurse', phoneNumber: '1800 633 422' },
      { service: 'lifeline', phoneNumber: '13 11 14' },
      { service: 'roadside', phoneNumber: '13 11 11' },
    ],
  },
  NZ: { emergency: [{ service: 'all', phoneNumber: '111' }] },
  CA: { emergency: [{ service: 'all', phoneNumber: '911' }] },
  EU: { emergency: [{ service: 'all', phoneNumber: '112' }] },
  JP: {
    emergency: [
      { service: 'ambulanceAndFire', phoneNumber: '119' },
      { service: 'police', phoneNumber: '110' },
    ],
  },
  SG: {
    emergency: [
      { service: 'ambulanceAndFire', phoneNumber: '995' },
      { service: 'police', phoneNumber: '999' },
    ],
  },
  TH: {
    emergency: [
      { service: 'ambulance', phoneNumber: '1669' },
      { service: 'police', phoneNumber: '191' },
      { service: 'fire', phoneNumber: '199' },
    ],
  },
  GB: { emergency: [{ service: 'all', phoneNumber: '999' }] },
  US: { emergency: [{ service: 'all', phoneNumber: '911' }] },
  other: { emergency: [{ service: 'mobile', phoneNumber: '112' }] },
};

export const SAFETY_COUNTRIES = Object.keys(NUMBERS_BY_COUNTRY) as SafetyCountry[];

export function toSafetyCountry(countryCode: string): SafetyCountry {
  return SAFETY_COUNTRIES.find(country => country === countryCode) ?? 'other';
}

export const FIRST_AID_LINKS = [
  { provider: 'stJohn', url: 'https://stjohn.org.au/' },
  { provider: 'redCross', url: 'https://www.redcross.org.au/firstaid/' },
  { provider: 'healthdirect', url: 'https://www.healthdirect.gov.au/first-aid' },
  { provider: 'ascia', url: 'https://www.allergy.org.au/hp/anaphylaxis/first-aid-for-anaphylaxis' },
  { provider: 'flyingDoctor', url: 'https://www.flyingdoctor.org.au/' },
] as const;
