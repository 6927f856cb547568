import type {TextStyle} from 'react-native';

export const colors = {
  background: {
    primary: '#0A0E1A',
    /** The opaque equivalent of a card, for rows that slide over others. */
    row: '#232839',
  },
  surface: {
    subtle: 'rgba(255, 255, 255, 0.08)',
    primary: 'rgba(255, 255, 255, 0.12)',
    raised: 'rgba(255, 255, 255, 0.16)',
    inset: 'rgba(0, 0, 0, 0.35)',
    /** Behind white text on video and artwork. */
    overlay: 'rgba(0, 0, 0, 0.55)',
    selected: 'rgba(74, 144, 226, 0.2)',
    error: 'rgba(244, 67, 54, 0.14)',
    genre: 'rgba(0, 229, 170, 0.12)',
  },
  text: {
    primary: '#FFFFFF',
    secondary: '#CCCCCC',
    tertiary: '#B3B3B3',
    inverse: '#000000',
    accent: '#80B5F0',
    success: '#81C784',
    warning: '#FFB74D',
    error: '#FF9A90',
    genre: '#00E5AA',
    star: '#FFD700',
  },
  line: {
    border: 'rgba(255, 255, 255, 0.25)',
    divider: 'rgba(255, 255, 255, 0.15)',
    error: 'rgba(244, 67, 54, 0.5)',
    genre: 'rgba(0, 229, 170, 0.4)',
  },
  accent: {
    primary: '#4A90E2',
    /** Fills that carry white text. */
    button: '#2563EB',
    danger: '#DC2626',
    rating: '#00CCFF',
    warning: '#FF9800',
    shelf: '#ED9D5B',
  },
  navigation: {
    background: '#0F1419',
    border: '#2A3441',
    activeTab: '#4A90E2',
    inactiveTab: '#8E9AAF',
  },
  player: {
    background: '#000000',
    button: 'rgba(0, 0, 0, 0.7)',
  },
} as const;

export const gradients = {
  screen: ['#0A0E1A', '#12182E', '#1A2440'],
  highlight: ['#233052', '#12182E', '#0A0E1A'],
  sheet: ['#2B3050', '#222734'],
  progress: ['#1A2440', '#1E3A5F'],
  logo: ['#4A90E2', '#1D4ED8'],
  backdrop: ['rgba(10, 14, 26, 0.4)', 'rgba(10, 14, 26, 0.75)', '#0A0E1A'],
  topScrim: [
    colors.surface.overlay,
    'rgba(0, 0, 0, 0.45)',
    'rgba(0, 0, 0, 0.12)',
    'rgba(0, 0, 0, 0)',
  ],
  bottomScrim: [
    'rgba(0, 0, 0, 0)',
    'rgba(0, 0, 0, 0.12)',
    'rgba(0, 0, 0, 0.45)',
    colors.surface.overlay,
  ],
} as const;

export const toastGradients = {
  success: ['#047857', '#065F46'],
  error: ['#B91C1C', '#991B1B'],
  info: ['#1D4ED8', '#1E40AF'],
} as const;

export type TextColor = keyof typeof colors.text;

/** Blue stands for channels, orange for movies and violet for shows. */
export const tiles = {
  blue: {gradient: ['#153963', '#334E71', '#506A7F'], textColor: 'primary'},
  orange: {gradient: ['#D97D3F', '#E38D4D', '#ED9D5B'], textColor: 'inverse'},
  violet: {gradient: ['#5D6185', '#4D5178', '#3D416B'], textColor: 'primary'},
  gray: {gradient: ['#3A404A', '#4A525C'], textColor: 'primary'},
  accent: {gradient: ['#2563EB', '#2563EB'], textColor: 'primary'},
} as const;

export type TileColor = keyof typeof tiles;

export const typography = {
  display: {fontSize: 40, lineHeight: 48, fontWeight: '800'},
  largeTitle: {fontSize: 28, lineHeight: 34, fontWeight: '800'},
  title: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  label: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  rowLabel: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  body: {fontSize: 16, lineHeight: 24, fontWeight: '400'},
  smallLabel: {fontSize: 14, lineHeight: 19, fontWeight: '500'},
  smallBody: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  badge: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
  tab: {fontSize: 11, lineHeight: 14, fontWeight: '500'},
} as const satisfies Record<string, TextStyle>;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {sm: 8, md: 12, lg: 16, xl: 24, pill: 28} as const;

export const sizes = {
  touchTarget: 44,
  /** Lists and forms are centered at this width on tablets. */
  maxContentWidth: 720,
} as const;

export const LARGE_FONT_SCALE = 1.3;

export const FADE_DURATION_MS = 200;
