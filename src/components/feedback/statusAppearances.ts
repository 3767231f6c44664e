/** The background and text colour of a badge or banner. */
export const STATUS_APPEARANCES = {
  neutral: { className: 'bg-fill', tone: 'secondary' },
  action: { className: 'bg-action-tint', tone: 'action' },
  capture: { className: 'bg-capture-tint', tone: 'capture' },
  success: { className: 'bg-success-tint', tone: 'success' },
  warning: { className: 'bg-warning-tint', tone: 'warning' },
  destructive: { className: 'bg-destructive-tint', tone: 'destructive' },
  pro: { className: 'bg-pro-tint', tone: 'pro' },
  filled: { className: 'bg-action', tone: 'white' },
  glass: { className: 'bg-glass', tone: 'white' },
} as const;

export type StatusVariant = keyof typeof STATUS_APPEARANCES;
