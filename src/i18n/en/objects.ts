export const objects = {
  untitled: 'Untitled',
  unknownType: 'Object',
  customType: {
    count: '{{name}}: {{count, number}}',
    create: 'New {{name}}',
    emptyTitle: 'No {{name}} in {{universeName}} yet',
    description: 'Each {{name}} has the fields that you chose for this type.',
  },
} as const;
