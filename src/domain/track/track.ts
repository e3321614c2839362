export const TRACKS_FOLDER = 'tracks';
