/** The ticket stub as SVG path data in a square view box. The app and the icon generator draw it. */
export const STUB_ARTWORK = {
  viewBox: '0 0 120 120',
  rotation: 'rotate(-8 60 60)',
  headPath: 'M39 10h42a12 12 0 0 1 12 12v39a6 6 0 0 0-6 6H33a6 6 0 0 0-6-6V22a12 12 0 0 1 12-12z',
  footPath: 'M33 69h54a6 6 0 0 0 6 6v23a12 12 0 0 1-12 12H39a12 12 0 0 1-12-12V75a6 6 0 0 0 6-6z',
  letterPath:
    'M48 23h14.5a11.25 11.25 0 0 1 0 22.5H55.5V55H48zm7.5 6.3v9.9h6a4.95 4.95 0 0 0 0-9.9z',
  linesPath: 'M42 84h36M42 95h22',
  lineWidth: 5,
} as const;
