export { article } from './article';
export { common } from './common';
export { home } from './home';
export { story } from './story';
