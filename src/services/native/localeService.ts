import {
  findBestLanguageTag,
  getCountry,
  uses24HourClock,
} from 'react-native-localize';
import { LANGUAGES } from '../../domain/entities';
import type { LocaleService } from '../DeviceServices';

export const localeService: LocaleService = {
  getPreferredLanguage: () =>
    findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  getCountryCode: getCountry,
  uses24HourClock,
};
