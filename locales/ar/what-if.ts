export const whatIf = {
  title: 'ماذا أفعل إذا…',
  subtitle: 'إجابات سريعة أثناء عمرتك',
  referral: 'لم تجد حالتك؟ اسأل أهل العلم.',
  actions: {
    'undo-round': {
      label: 'أنقص شوطًا',
      title: 'إنقاص شوط؟',
      message:
        'سينقص عدد الأشواط المكتملة من {{roundCount}} إلى {{previousCount}}. فإن كان {{roundCount}} هو العدد الأقل فاتركه كما هو.',
      confirm: 'اجعل العدد {{previousCount}}',
    },
    'restart-tawaf': {
      label: 'أعد الطواف',
      title: 'إعادة الطواف؟',
      message: 'سيعود العدد من {{roundCount}} إلى 0، وتبدأ الشوط الأول من الحجر الأسود.',
      confirm: 'ابدأ من الشوط الأول',
    },
  },
  countKept: 'عدد أشواطك محفوظ: {{roundCount}} من 7',
  backToCounter: 'ارجع إلى العدّاد',
} as const;
