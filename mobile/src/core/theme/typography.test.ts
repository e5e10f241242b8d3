import { splitByScript } from './typography';

it('separates a Tamil name from the Sinhala sentence around it', () => {
  expect(splitByScript('பாத்திமா එනතුරු')).toEqual(['பாத்திமா ', 'එනතුරු', '']);
});

it.each(['Fathima එනතුරු', 'Fathima வரும்வரை'])('leaves "%s" in one run', (text) => {
  expect(splitByScript(text)).toEqual([text]);
});
