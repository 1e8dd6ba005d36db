export { article } from './article';
export { categories } from './categories';
export { common } from './common';
export { feed } from './feed';
export { home } from './home';
export { story } from './story';
