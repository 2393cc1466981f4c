import type { TextStyle } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { badge: 10, control: 14, card: 20, hero: 24, pill: 999 } as const;

export const layout = {
  screenMargin: 20,
  maxContentWidth: 720,
  minTouchSize: 44,
  inputHeight: 50,
  buttonHeight: 52,
} as const;

export const opacity = { pressed: 0.65, disabled: 0.45 } as const;

export const shadows = {
  card: "0 2px 10px #0F172A0F",
  tabBar: "0 -2px 10px #0F172A14",
  floating: "0 6px 18px #0F172A38",
} as const;

/** Each weight is its own family, because Android ignores `fontWeight` on a runtime-loaded font. */
export const fonts = {
  medium: "Manrope_500Medium",
  bold: "Manrope_700Bold",
  extraBold: "Manrope_800ExtraBold",
} as const;

export const typography = {
  countdown: { fontFamily: fonts.extraBold, fontSize: 76, lineHeight: 84, letterSpacing: -2 },
  display: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 34, letterSpacing: -0.4 },
  section: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 26 },
  rowTitle: { fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 18 },
  tab: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15, letterSpacing: -0.2 },
} satisfies Record<string, TextStyle>;

export const branchColors = {
  army: {
    light: {
      brand: "#3F5F2A",
      brandSoft: "#EEF4E8",
      onBrand: "#FFFFFF",
      background: "#F7F9F5",
      surface: "#FFFFFF",
      surfaceMuted: "#F0F3EE",
      border: "#DFE6D9",
      text: "#1E293B",
      textSubtle: "#5B6878",
    },
    dark: {
      brand: "#A5CC85",
      brandSoft: "#22301B",
      onBrand: "#101A0A",
      background: "#0E120D",
      surface: "#191F17",
      surfaceMuted: "#222A20",
      border: "#2C3629",
      text: "#EEF2EC",
      textSubtle: "#A0AD9D",
    },
  },
  navy: {
    light: {
      brand: "#1E3F7A",
      brandSoft: "#EAF0FA",
      onBrand: "#FFFFFF",
      background: "#F6F8FC",
      surface: "#FFFFFF",
      surfaceMuted: "#EEF1F7",
      border: "#DCE3EF",
      text: "#1E293B",
      textSubtle: "#5B6878",
    },
    dark: {
      brand: "#9DBDF7",
      brandSoft: "#1A2742",
      onBrand: "#0A1428",
      background: "#0B1019",
      surface: "#151C29",
      surfaceMuted: "#1D2636",
      border: "#273246",
      text: "#EDF1F8",
      textSubtle: "#9CA9BE",
    },
  },
  air: {
    light: {
      brand: "#0B6A93",
      brandSoft: "#E6F4FA",
      onBrand: "#FFFFFF",
      background: "#F5F9FB",
      surface: "#FFFFFF",
      surfaceMuted: "#ECF2F5",
      border: "#D8E6EC",
      text: "#1E293B",
      textSubtle: "#5B6878",
    },
    dark: {
      brand: "#7FCDEF",
      brandSoft: "#12303F",
      onBrand: "#06202C",
      background: "#0A1216",
      surface: "#131E24",
      surfaceMuted: "#1B2930",
      border: "#25363F",
      text: "#ECF3F6",
      textSubtle: "#9BAEB9",
    },
  },
};

export const accentColors = {
  light: {
    blue: { foreground: "#1D5FD1", background: "#EAF1FE" },
    teal: { foreground: "#0B7A66", background: "#E3F6F1" },
    red: { foreground: "#BE2A2A", background: "#FDEEEE" },
    gold: { foreground: "#7D5E00", background: "#FFF7DF" },
    orange: { foreground: "#AB4A08", background: "#FFF1E5" },
    pink: { foreground: "#B4236F", background: "#FDECF5" },
    purple: { foreground: "#6D3FC7", background: "#F2ECFE" },
  },
  dark: {
    blue: { foreground: "#86B2FF", background: "#17253D" },
    teal: { foreground: "#5ED3B8", background: "#10302A" },
    red: { foreground: "#FF9490", background: "#3A1A1A" },
    gold: { foreground: "#EBCB6B", background: "#332B10" },
    orange: { foreground: "#FFB177", background: "#3A2412" },
    pink: { foreground: "#F79BCB", background: "#391A2B" },
    purple: { foreground: "#C0A6FF", background: "#281E42" },
  },
};

// The colours below are the same in light and dark mode.

export const heroGradients = {
  army: ["#44652E", "#1F3315"],
  navy: ["#244A8D", "#0F2247"],
  air: ["#0B6189", "#083B55"],
} as const;

/** The colours of content on a hero gradient. */
export const heroColors = {
  text: "#FFFFFF",
  label: "#DCE4E0",
  goldText: "#F3D77E",
  gold: "#E3BC4A",
  track: "#FFFFFF24",
} as const;

export const overlayColors = { backdrop: "#05080FA6", snackbar: "#26334A" } as const;
