/** A page cannot open the browser's settings, so the screens say where they are. */
export const canOpenSettings = false;

export const openSettings = async () => {};
