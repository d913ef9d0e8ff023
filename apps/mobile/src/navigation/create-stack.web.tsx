// In a browser, native-stack hides a covered screen with `display: none`. Its list then measures every row as empty,
// and is laid out anew on the way back. Here a covered screen keeps its layout.
import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { CSSProperties, ReactNode } from 'react';
import type * as Native from './create-stack';

const shown: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', contain: 'strict' };
const covered: CSSProperties = { ...shown, contentVisibility: 'hidden' };

function StackNavigator(props: { children: ReactNode }): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    state.routes.map(({ key }, index) => (
      <div key={key} inert={index < state.index} style={index < state.index ? covered : shown}>
        {descriptors[key]?.render()}
      </div>
    )),
  );
}

export const createStack: typeof Native.createStack = createNavigatorFactory(StackNavigator);
