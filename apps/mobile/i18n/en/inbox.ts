export const inbox = {
  title: 'Inbox',
  unread: 'New',
  markAllRead: 'Mark all as read',
  opening: 'Request',
  empty: {
    title: 'Nothing here yet',
    seller: 'Quotes, messages and news of your pickups arrive here.',
    buyer: 'Requests near you and answers to your quotes arrive here.',
  },
} as const;
