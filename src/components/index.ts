export { AppText } from './AppText';
export { Icon, type IconColor, type IconName } from './Icon';
export { ThemeProvider } from './ThemeProvider';
export { useStyles } from './useStyles';
export { useTheme } from './useTheme';
