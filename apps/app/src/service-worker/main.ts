import { keepPictures } from './pictures';
import { serveRelease } from './release';

serveRelease();
keepPictures();
