export const miqat = {
  title: 'مواقيت الإحرام',
  subtitle: 'من أين يبدأ إحرامك',
  miqatsHeading: 'المواقيت الخمسة',
  rulingsHeading: 'من أين أُحرم؟',
  flight: {
    title: 'تذكير الطائرة',
    destinationQuestion: 'أين تهبط طائرتك؟',
    destinations: { jeddahOrTaif: 'جدة أو الطائف', madinah: 'المدينة' },
    madinahTitle: 'لا تُحرم في الطائرة',
    madinahAdvice: 'ميقاتك ذو الحليفة (أبيار علي)، تُحرم منه حين تخرج من المدينة إلى مكة.',
    timeLeft: 'الوقت المتبقي على الهبوط',
    hours: 'الساعات',
    minutes: 'الدقائق',
    errors: {
      invalidHours: 'اكتب الساعات عددًا صحيحًا من {{min}} إلى {{max}}.',
      invalidMinutes: 'اكتب الدقائق عددًا صحيحًا من {{min}} إلى {{max}}.',
      missingTime: 'اكتب الساعات أو الدقائق المتبقية على الهبوط.',
    },
    start: 'ذكّرني',
    cancel: 'إلغاء التذكير',
    landingIn: 'الهبوط بعد {{duration}}',
    alertIn: 'التنبيه بعد {{duration}}',
    dueIn: 'بعد {{duration}}',
    disclaimer:
      'نذكّرك قبل الهبوط بساعتين ثم بساعة. هذا احتياط من التطبيق، فهو لا يعرف متى تحاذي الميقات؛ فاعتمد على إعلان طاقم الطائرة.',
    steps: {
      changeClothes: {
        title: 'البس ثياب الإحرام',
        advice: 'البس ثياب إحرامك الآن، لتكون مستعدًا قبل الميقات بوقت كافٍ.',
      },
      beReady: {
        title: 'استعدّ لمحاذاة الميقات',
        advice: 'أنصت لإعلان الطاقم، ثم انوِ العمرة وابدأ التلبية. وإن لم تسمع إعلانًا فاسأل الطاقم الآن.',
      },
    },
  },
} as const;
