export const RUN_STATUS_ICONS = {
  ok: { icon: 'check-circle-outline', color: 'success' },
  failed: { icon: 'alert-circle-outline', color: 'error' },
} as const;
