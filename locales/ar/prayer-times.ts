export const prayerTimes = {
  title: 'مواقيت الصلاة',
  names: {
    fajr: 'الفجر',
    sunrise: 'الشروق',
    dhuhr: 'الظهر',
    jumuah: 'الجمعة',
    asr: 'العصر',
    maghrib: 'المغرب',
    isha: 'العشاء',
  },
  listSeparator: '، ',
  nextPrayer: 'الصلاة القادمة',
  nextPrayerTomorrow: 'الصلاة القادمة غدًا',
  nextPrayerAt: '{{prayer}} الساعة {{time}}',
  remaining: 'بعد {{duration}}',
  today: 'اليوم',
  backToToday: 'العودة إلى اليوم',
  previous: { day: 'اليوم السابق', month: 'الشهر السابق' },
  next: { day: 'اليوم التالي', month: 'الشهر التالي' },
  adhanAlert: 'تنبيه الأذان',
  changeLocation: 'تغيير الموقع',
  estimated: 'تقديري',
  estimatedLegend: '* وقت تقديري',
  estimatedNote:
    'تغيب علامات بعض الصلوات عند خط العرض هذا في أيام من السنة، فيُقدَّر وقتها بسُبع الليل، أو بأقرب خط عرض تشرق فيه الشمس وتغرب.',
  intervalNote:
    'العشاء في تقويم أم القرى بعد المغرب بـ{{intervalMinutes}} دقيقة، وفي رمضان بـ{{ramadanIntervalMinutes}} دقيقة.',
  ramadanIntervalNote:
    'في رمضان يكون العشاء في تقويم أم القرى بعد المغرب بـ{{ramadanIntervalMinutes}} دقيقة بدلًا من {{intervalMinutes}}.',
  fast: { suhoorEnd: 'نهاية السحور', iftar: 'الإفطار', tomorrow: 'صيام الغد' },
  month: {
    title: 'جدول الشهر',
    calendar: 'التقويم',
    hijri: 'هجري',
    gregorian: 'ميلادي',
  },
} as const;
