// crypto.randomUUID exists only over HTTPS and on localhost, and a demo may be opened from another machine.
export const newRequestKey = () => crypto.getRandomValues(new Uint32Array(4)).join('-');
