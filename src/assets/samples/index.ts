import type { Language } from '../../domain/entities';
import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';

/** The study texts behind "Try a sample", written for this app. */
export const SAMPLE_DOCUMENTS: Record<
  Language,
  { title: string; text: string }
> = { en, es, fr, de };
