import { formatElapsed } from '../presentation/time';
import { useAppStore } from './useAppStore';

/** A running timer's text, counted from an ISO time. */
export const useElapsed = (since: string | undefined): string =>
  useAppStore('time', ({ nowMs }) => formatElapsed(since ? (nowMs - Date.parse(since)) / 1000 : 0));
