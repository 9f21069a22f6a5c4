/** The four paper tones. No colour is written anywhere else. */
import type { PaperTone } from '@/schemas/settings';

export type ColorName =
  | 'paper'
  | 'sheet'
  | 'wash'
  | 'rule'
  | 'ink'
  | 'faded'
  | 'accent'
  | 'onAccent'
  | 'free'
  | 'freeInk'
  | 'danger'
  | 'scrim';

export type ToneColors = Record<ColorName, `#${string}`>;

export const Tones: Record<PaperTone, ToneColors> = {
  cream: {
    paper: '#FBF7EE',
    sheet: '#FFFDF8',
    wash: '#F2EBDB',
    rule: '#E4DBC8',
    ink: '#2B2722',
    faded: '#6C6457',
    accent: '#A4452C',
    onAccent: '#FFFDF8',
    free: '#DCE8D2',
    freeInk: '#3A5A34',
    danger: '#A3282E',
    scrim: '#2B272266',
  },
  sepia: {
    paper: '#EFE2C8',
    sheet: '#F6ECD8',
    wash: '#E6D6B6',
    rule: '#D5C29E',
    ink: '#3A2C1C',
    faded: '#66543B',
    accent: '#8C3D1E',
    onAccent: '#FBF4E4',
    free: '#D3DAB0',
    freeInk: '#3F5222',
    danger: '#96232A',
    scrim: '#3A2C1C66',
  },
  grey: {
    paper: '#EEEFED',
    sheet: '#F9F9F8',
    wash: '#E2E4E2',
    rule: '#D2D5D3',
    ink: '#23272A',
    faded: '#5A6166',
    accent: '#35587A',
    onAccent: '#F9F9F8',
    free: '#D3E4D8',
    freeInk: '#2F5840',
    danger: '#A3282E',
    scrim: '#23272A66',
  },
  night: {
    paper: '#191A1E',
    sheet: '#222429',
    wash: '#2C2E35',
    rule: '#393C44',
    ink: '#EAE4D6',
    faded: '#A6A092',
    accent: '#E0A069',
    onAccent: '#191A1E',
    free: '#27392D',
    freeInk: '#A9CFA4',
    danger: '#F0908C',
    scrim: '#00000099',
  },
};

/** One fill for each room member, at the same index in both lists. */
export const MemberColors = {
  light: [
    '#416C9C',
    '#976B1A',
    '#87508A',
    '#1F7A72',
    '#B24F5A',
    '#4B4D54',
    '#68742C',
    '#6561B0',
    '#AA5A30',
    '#255A6B',
    '#7D3550',
    '#74583F',
  ],
  night: [
    '#86AEDD',
    '#DDB964',
    '#C89ACD',
    '#6CC2B5',
    '#E8939B',
    '#C3C5CB',
    '#B0BC72',
    '#A3A0EA',
    '#E19B74',
    '#5F9FB3',
    '#C2779A',
    '#B39A80',
  ],
} as const;
