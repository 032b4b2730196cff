export const WIDGET_LINK = 'ashwat://prayer-times';
