export const POLICE_NUMBER = '119';
export const AMBULANCE_NUMBER = '1990';
