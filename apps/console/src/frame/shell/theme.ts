import { corner, palette, tint, typeScale, type Tone } from '@arena/shared';
import { createTheme } from '@mui/material';

const hue = (main: string): { main: string; contrastText: string } => ({
  main,
  contrastText: palette.ground,
});
const strip = (tone: Tone): object => ({
  backgroundColor: tint(palette[tone]),
  color: palette.headline,
  '& .MuiAlert-icon': { color: palette[tone] },
});
const hairline = `1px solid ${palette.hairline}`;
const outline = `1px solid ${palette.outline}`;
const focusRing = { outline: `2px solid ${palette.headline}`, outlineOffset: 2 };
const field = { variant: 'outlined', size: 'small', margin: 'dense', fullWidth: true } as const;
const smallCapitals = { fontWeight: 600, letterSpacing: 0.6, textTransform: 'uppercase' } as const;

export const theme = createTheme({
  palette: {
    mode: 'dark',
    primary: hue(palette.accent),
    secondary: hue(palette.staff),
    success: hue(palette.good),
    warning: hue(palette.waiting),
    error: hue(palette.bad),
    info: hue(palette.info),
    background: { default: palette.ground, paper: palette.card },
    text: { primary: palette.body, secondary: palette.meta },
    divider: palette.outline,
  },
  shape: { borderRadius: corner.control },
  typography: {
    fontFamily: 'system-ui, -apple-system, "Segoe UI", Roboto, sans-serif',
    h1: { ...typeScale.title, color: palette.headline, lineHeight: 1.25 },
    h2: { ...typeScale.label, ...smallCapitals, color: palette.meta, lineHeight: 1.5 },
    h3: { ...typeScale.heading, color: palette.headline, lineHeight: 1.4 },
    h6: { ...typeScale.figure, color: palette.headline },
    body1: typeScale.body,
    body2: typeScale.body,
    caption: { ...typeScale.small, color: palette.meta },
    button: { fontSize: 14, fontWeight: 600, textTransform: 'none' },
  },
  components: {
    MuiCssBaseline: {
      styleOverrides: { a: { color: palette.accent }, strong: { color: palette.headline, fontWeight: 600 } },
    },
    MuiLink: { defaultProps: { underline: 'hover' } },
    MuiPaper: { defaultProps: { elevation: 0 }, styleOverrides: { root: { backgroundImage: 'none' } } },
    MuiCard: {
      styleOverrides: { root: { border: hairline, borderRadius: corner.card, overflow: 'visible' } },
    },
    MuiButtonBase: { styleOverrides: { root: { '&.Mui-focusVisible': focusRing } } },
    MuiButton: {
      defaultProps: { disableElevation: true, disableFocusRipple: true },
      styleOverrides: { root: { whiteSpace: 'nowrap', flexShrink: 0 }, sizeMedium: { minHeight: 40 } },
    },
    MuiTextField: { defaultProps: field },
    MuiFormControl: { defaultProps: field },
    MuiAutocomplete: { defaultProps: { fullWidth: true }, styleOverrides: { paper: { border: outline } } },
    MuiOutlinedInput: {
      styleOverrides: {
        root: { backgroundColor: palette.inset, color: palette.headline, minHeight: 40 },
        input: {
          '&.MuiInputBase-inputSizeSmall:not(textarea, .MuiAutocomplete-input)': { paddingBlock: 10 },
        },
        notchedOutline: { borderColor: palette.fieldOutline },
      },
    },
    MuiDialog: { styleOverrides: { paper: { border: outline, borderRadius: corner.sheet } } },
    MuiPopover: { styleOverrides: { paper: { border: outline, boxShadow: 'none' } } },
    MuiAlert: {
      styleOverrides: {
        root: { alignItems: 'center' },
        action: { paddingTop: 0 },
        standardSuccess: strip('good'),
        standardWarning: strip('waiting'),
        standardError: strip('bad'),
        standardInfo: strip('info'),
      },
    },
    MuiTableCell: {
      styleOverrides: {
        root: { borderBottom: hairline, fontVariantNumeric: 'tabular-nums' },
        alignRight: { whiteSpace: 'nowrap' },
        sizeSmall: { padding: '8px 16px', height: 44 },
        head: { ...smallCapitals, fontSize: 12, lineHeight: 1.3, color: palette.meta },
        footer: { ...typeScale.body, fontWeight: 700, color: palette.headline, borderBottom: 0 },
      },
    },
    MuiTableRow: {
      styleOverrides: { root: { '&.MuiTableRow-hover:hover': { backgroundColor: palette.inset } } },
    },
    MuiFormHelperText: { styleOverrides: { root: { marginBottom: 4 } } },
    MuiTable: {
      defaultProps: { size: 'small' },
      styleOverrides: { root: { '& > tbody:last-child > tr:last-child > *': { borderBottom: 0 } } },
    },
    MuiTabs: {
      defaultProps: { variant: 'scrollable', scrollButtons: false },
      styleOverrides: {
        root: {
          backgroundColor: palette.inset,
          borderRadius: corner.card,
          padding: 4,
          width: 'fit-content',
          maxWidth: '100%',
          minHeight: 0,
        },
        indicator: { display: 'none' },
      },
    },
    MuiTab: {
      styleOverrides: {
        root: {
          minHeight: 36,
          minWidth: 0,
          padding: '0 16px',
          borderRadius: corner.control,
          '&.Mui-selected': { backgroundColor: palette.accent, color: palette.ground },
          '&.Mui-focusVisible': { outlineOffset: -2 },
        },
      },
    },
    RaDataTable: {
      styleOverrides: { root: { '& .RaDataTable-headerCell': { backgroundColor: 'transparent' } } },
    },
    RaFilterForm: {
      styleOverrides: {
        root: { padding: 0, minHeight: 0, marginTop: -8, '& .RaFilterFormInput-spacer': { width: 8 } },
      },
    },
    RaNotification: { defaultProps: { anchorOrigin: { vertical: 'top', horizontal: 'center' } } },
  },
});
