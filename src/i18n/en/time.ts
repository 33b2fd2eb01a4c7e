export const time = {
  justNow: 'just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo_one: '{{count}} hour ago',
  hoursAgo_other: '{{count}} hours ago',
  dayAgo: 'yesterday',
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  dayAndTime: '{{day}}, {{time}}',
} as const;
