import type { Translation } from '../catalogue';

export const inbox: Translation<'inbox'> = {
  title: 'इनबॉक्स',
  unread: 'नया',
  markAllRead: 'सब पढ़ लिए',
  opening: 'पोस्ट',
  empty: {
    title: 'अभी यहाँ कुछ नहीं है',
    seller: 'ऑफ़र, मैसेज और पिकअप की खबरें यहाँ आती हैं।',
    buyer: 'आस-पास की पोस्ट और आपके ऑफ़र के जवाब यहाँ आते हैं।',
  },
};
