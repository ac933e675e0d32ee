const address = process.env.EXPO_PUBLIC_API_URL?.trim();
if (!address) throw new Error('Set EXPO_PUBLIC_API_URL to the address of your server, like http://192.168.1.20:3000.');

export const SERVER_ADDRESS = address.replace(/\/+$/, '');
