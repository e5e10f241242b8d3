import lead_en from './locales/parts/lead.en.json';
import design_en from './locales/parts/design.en.json';
import device_en from './locales/parts/device.en.json';
import account_en from './locales/parts/account.en.json';
import home_en from './locales/parts/home.en.json';
import trip_en from './locales/parts/trip.en.json';
import earnings_en from './locales/parts/earnings.en.json';
import lead_ta from './locales/parts/lead.ta.json';
import design_ta from './locales/parts/design.ta.json';
import device_ta from './locales/parts/device.ta.json';
import account_ta from './locales/parts/account.ta.json';
import home_ta from './locales/parts/home.ta.json';
import trip_ta from './locales/parts/trip.ta.json';
import earnings_ta from './locales/parts/earnings.ta.json';
import lead_si from './locales/parts/lead.si.json';
import design_si from './locales/parts/design.si.json';
import device_si from './locales/parts/device.si.json';
import account_si from './locales/parts/account.si.json';
import home_si from './locales/parts/home.si.json';
import trip_si from './locales/parts/trip.si.json';
import earnings_si from './locales/parts/earnings.si.json';

export const catalogs = {
  en: { translation: { ...lead_en, ...design_en, ...device_en, ...account_en, ...home_en, ...trip_en, ...earnings_en, } },
  ta: { translation: { ...lead_ta, ...design_ta, ...device_ta, ...account_ta, ...home_ta, ...trip_ta, ...earnings_ta, } },
  si: { translation: { ...lead_si, ...design_si, ...device_si, ...account_si, ...home_si, ...trip_si, ...earnings_si, } },
};
