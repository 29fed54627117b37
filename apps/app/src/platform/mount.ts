import { registerRootComponent } from 'expo';

export const mount = registerRootComponent;
