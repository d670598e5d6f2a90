import { tapControl, type Shot } from '../shot';

const FIGURE_QUERY = 'gallery=math&page=figure';

export const shots: Shot[] = [
  ...['inline', 'display', 'markup'].map(page => ({
    name: `math-${page}`,
    query: `gallery=math&page=${page}`,
    isFullHeight: true,
  })),
  { name: 'math-figure', query: FIGURE_QUERY },
  {
    name: 'math-figure-enlarged',
    query: FIGURE_QUERY,
    prepare: page => tapControl(page, /right triangle/),
  },
  {
    name: 'math-figure-zoomed',
    query: FIGURE_QUERY,
    async prepare(page) {
      await tapControl(page, /right triangle/);
      await tapControl(page, 'Zoom in');
    },
  },
];
