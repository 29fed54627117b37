import { App } from './app';
import { mount } from './platform/mount';

mount(App);
