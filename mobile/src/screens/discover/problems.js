/** How each reason for having no fresh cards looks. */
export const PROBLEM_LOOKS = {
  busy: { kind: 'warning', icon: 'timer-sand' },
  offline: { kind: 'info', icon: 'cloud-off-outline' },
  failed: { kind: 'error', icon: 'alert-circle-outline' },
};
