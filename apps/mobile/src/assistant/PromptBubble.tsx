import { View } from 'react-native';

import { createStyles, detectDirectionStyle, Text } from '../design';

export function PromptBubble({ text }: { text: string }) {
  return (
    <View style={useStyles().bubble}>
      <Text selectable color="onPrimary" style={detectDirectionStyle(text)}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    maxWidth: '86%',
    alignSelf: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    borderBottomEndRadius: 6,
    backgroundColor: colors.primary,
  },
}));
