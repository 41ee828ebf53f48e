/** How each kind of notice and toast looks. */
export const KINDS = {
  info: { tone: 'default', icon: 'information-outline' },
  success: { tone: 'success', icon: 'check-circle' },
  warning: { tone: 'warning', icon: 'timer-sand' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
};
