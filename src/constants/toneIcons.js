export const TONE_ICONS = {
  neutral: 'information-circle',
  accent: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};
