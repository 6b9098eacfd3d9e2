import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/lib/runtime/i18n';

import { TextField } from './text-field';

test.each(['en', 'zh-Hans'])(
  'in %s the input style is constant during pinyin composition',
  (language) => {
    const i18n = createI18n(language);
    const [emptyStyle, ...typedStyles] = ['', 'shang', '商'].map((value) => {
      render(
        <I18nextProvider i18n={i18n}>
          <TextField label="Name" placeholder="商场" value={value} />
        </I18nextProvider>,
      );
      return screen.getByLabelText('Name').props.style;
    });
    expect(typedStyles).toEqual([emptyStyle, emptyStyle]);
  },
);
