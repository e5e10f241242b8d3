import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Text } from './Text';

function renderText(text: string, fontScale = 1) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<Text maxFontSizeMultiplier={1.5}>{text}</Text>);
  return screen.getByText(text);
}

it.each([
  ['முஹம்மது', 'NotoSansTamil_400Regular'],
  ['නුවන්', 'NotoSansSinhala_500Medium'],
])('sets %s in %s', (text, fontFamily) => {
  expect(renderText(text)).toHaveStyle({ fontFamily });
});

it('leaves a font scale within the limit to the phone', () => {
  const actual = renderText('Fathima', 1.3);

  expect(actual).toHaveProp('allowFontScaling', true);
  expect(actual).toHaveStyle({ fontSize: 16, lineHeight: 22 });
});

it('limits the line height together with the font size', () => {
  const actual = renderText('Fathima', 2);

  expect(actual).toHaveProp('allowFontScaling', false);
  expect(actual).toHaveStyle({ fontSize: 24, lineHeight: 33 });
});
