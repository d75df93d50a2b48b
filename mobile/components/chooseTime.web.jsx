/** A sheet around the browser's own time input. */
import { useState } from 'react';
import { fonts, type } from '../constants/theme';
import { useColors, useScheme } from '../hooks/theme';
import { openModal } from '../stores/modals';
import { Button } from './Button';
import { InputBox } from './Field';
import { Sheet } from './Sheet';

const bare = {
  flex: 1,
  padding: '8px 0',
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: fonts.display,
  fontSize: type.figure.fontSize,
};

function TimeSheet({ title, value, onChoose, close }) {
  const [time, setTime] = useState(value);
  const paint = { color: useColors().ink, colorScheme: useScheme() };

  function choose() {
    onChoose(time);
    close();
  }

  return (
    <Sheet title={title} footer={<Button title="Done" disabled={!time} onPress={choose} />}>
      <InputBox focused>
        <input
          type="time"
          aria-label={title}
          value={time}
          style={{ ...bare, ...paint }}
          onChange={({ target }) => setTime(target.value)}
        />
      </InputBox>
    </Sheet>
  );
}

export const chooseTime = (props) => openModal(TimeSheet, props);
