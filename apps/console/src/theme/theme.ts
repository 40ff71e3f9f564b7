import {
  createTheme,
  defaultVariantColorsResolver,
  rem,
  type CSSVariablesResolver,
  type MantineColorsTuple,
  type MantineThemeOverride,
} from '@mantine/core';
import { colors, fills, radii, tones, typeScale, type Tone } from '@tenon/brand';
import classes from './controls.module.css';

/** Mantine wants ten shades of a color. A tone has two: its ground, then its ink. */
function shadesOf({ ground, ink }: (typeof tones)[Tone]): MantineColorsTuple {
  const pressed = `color-mix(in srgb, ${ink}, black 12%)`;
  return [ground, ground, ground, ground, ink, ink, ink, pressed, pressed, pressed];
}

const gray: MantineColorsTuple = [
  fills.free,
  colors.field,
  tones.other.ground,
  colors.hairline,
  fills.other,
  colors.secondaryText,
  colors.secondaryText,
  tones.other.ink,
  colors.timber,
  colors.text,
];

/** Mantine's own `returnFocus` comes late, and takes the focus from a dialog that the menu has just opened. */
function focusMenuButton(): void {
  const buttonId = document.activeElement?.closest('[role="menu"]')?.getAttribute('aria-labelledby');
  if (buttonId) document.getElementById(buttonId)?.focus({ preventScroll: true });
}

/** Every tone is a color: `color="late"`, `c="done"`. */
export const theme: MantineThemeOverride = createTheme({
  colors: {
    gray,
    ...Object.fromEntries(Object.entries(tones).map(([name, tone]) => [name, shadesOf(tone)])),
  },
  primaryColor: 'accent',
  black: colors.text,
  variantColorResolver(input) {
    const resolved = defaultVariantColorsResolver(input);
    const tone = input.variant === 'light' && tones[input.color as Tone];
    return tone ? { ...resolved, background: tone.ground, hover: tone.ground, color: tone.ink } : resolved;
  },
  fontFamily: '"Inter Variable", system-ui, sans-serif',
  fontSizes: { xs: rem(typeScale.caption.size), sm: rem(14), md: rem(typeScale.body.size) },
  headings: {
    fontWeight: '700',
    sizes: {
      h1: { fontSize: rem(typeScale.title.size), lineHeight: '1.2' },
      h2: { fontSize: rem(typeScale.heading.size) },
      h3: { fontSize: rem(typeScale.row.size) },
      h4: { fontSize: rem(14) },
    },
  },
  radius: { sm: rem(8), md: rem(radii.icon), lg: rem(radii.card), xl: rem(radii.summary) },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: {
      defaultProps: { variant: 'subtle', color: 'other', size: 'lg' },
      classNames: { root: classes.iconButton },
    },
    Alert: { defaultProps: { radius: 'lg' } },
    Button: {
      defaultProps: { size: 'md', radius: 14, fz: 'sm' },
      classNames: { root: classes.button },
    },
    Checkbox: { defaultProps: { radius: 6 }, classNames: { input: classes.box } },
    // A closed list would otherwise be drawn again at each keystroke in its form.
    Combobox: { defaultProps: { keepMounted: false } },
    Input: { classNames: { wrapper: classes.inputWrapper, input: classes.input } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
      classNames: { label: classes.label, description: classes.note, error: classes.note },
    },
    Menu: {
      defaultProps: {
        position: 'bottom-end',
        shadow: 'md',
        withInitialFocusPlaceholder: false,
        returnFocus: false,
        onClose: focusMenuButton,
      },
    },
    Modal: {
      defaultProps: {
        padding: 'lg',
        overlayProps: { color: colors.text, backgroundOpacity: 0.45 },
        centered: true,
        radius: radii.sheet,
      },
      classNames: { title: classes.dialogTitle },
    },
    Notification: { classNames: { root: classes.notification, description: classes.notificationText } },
    Notifications: { classNames: { root: classes.notifications } },
    Pill: { classNames: { root: classes.pill } },
    Progress: { defaultProps: { color: colors.accentBright, radius: 'xl' } },
    Radio: { classNames: { radio: classes.box } },
    SegmentedControl: {
      defaultProps: { withItemsBorders: false },
      classNames: { root: classes.segments, label: classes.segment },
    },
    Select: { defaultProps: { allowDeselect: false, checkIconPosition: 'right' } },
    Table: { defaultProps: { verticalSpacing: 9 }, classNames: { th: classes.th } },
    Title: { classNames: { root: classes.title } },
    DateInput: { classNames: { day: classes.day } },
    DatePickerInput: { classNames: { day: classes.day } },
  },
});

const dashed = (name: string): string => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

/** The brand's tokens for style sheets: `--tenon-secondary-text`, `--tenon-late-ink`, `--tenon-exam-fill`. */
export const cssVariables: CSSVariablesResolver = () => ({
  variables: Object.fromEntries([
    ...Object.entries(colors).map(([name, color]) => [`--tenon-${dashed(name)}`, color]),
    ...Object.entries(fills).map(([name, color]) => [`--tenon-${name}-fill`, color]),
    ...Object.entries(tones).map(([name, { ink }]) => [`--tenon-${name}-ink`, ink]),
    ...Object.entries(tones).map(([name, { ground }]) => [`--tenon-${name}-ground`, ground]),
  ]),
  light: { '--mantine-color-error': tones.late.ink },
  dark: {},
});
