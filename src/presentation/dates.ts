import { format } from 'date-fns/format';

/** In local time, from ms since 1970 or an ISO string: `Sat 20 Jun 2026`. */
export const formatDate = (time: number | string): string => format(time, 'EEE d MMM yyyy');

/** `20 Jun 2026, 18:05` */
export const formatDateTime = (time: number | string): string => format(time, 'd MMM yyyy, HH:mm');

/** `Sat 18:05` */
export const formatDayTime = (time: number | string): string => format(time, 'EEE HH:mm');
