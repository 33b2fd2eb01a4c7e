export const editor = {
  title: 'Title',
  text: 'Text',
  textPlaceholder: 'Start writing',
  edited: 'edited {{time}}',
  hideKeyboard: 'Hide keyboard',
  menu: {
    redo: 'Redo',
    pin: 'Pin',
    unpin: 'Unpin',
    move: 'Move to another universe',
    moveUnavailable: 'You have only one universe',
  },
  pinned: 'Pinned to the universe’s home',
  unpinned: 'Unpinned',
  copyTitle: '{{title}} copy',
  duplicated: 'Duplicated. This is the copy.',
  moveTitle: 'Move to',
  moved: 'Moved to {{universeName}}',
  containedMove: 'This is part of another object, and moves with it.',
  saveFailed: 'Your changes aren’t saved',
  leave: {
    title: 'Leave without saving?',
    message:
      'Your latest changes couldn’t be saved. If you leave now, they are lost.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  deleted: {
    title: '“{{title, abbreviated}}” was deleted',
    message: 'Deleted objects stay in Trash for {{dayCount}} days.',
    restore: 'Restore',
  },
  missing: {
    title: 'This object no longer exists',
    message: 'It has been deleted forever.',
    goBack: 'Go back',
  },
} as const;
