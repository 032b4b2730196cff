export const KAABA = { lat: 21.4225, lng: 39.8262 };

/** `KAABA` as the `location` option of the fake services. */
export const KAABA_PARAMETER = `${KAABA.lat},${KAABA.lng}`;

/** The settings of a user in GPS mode whose last fix was in Jakarta. */
export const FIX_IN_JAKARTA = {
  locationMode: 'gps',
  cityId: 'jakarta',
  lat: -6.3,
  lng: 106.9,
  tz: 'Asia/Jakarta',
};
