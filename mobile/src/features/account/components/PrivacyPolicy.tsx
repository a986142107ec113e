import { View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { Text } from '@/components/Text';

import policy from '../privacy-policy.md';

/** Draws the parts of Markdown that the policy uses with the kit's text, so it follows the theme. */
const rules: RenderRules = {
  body: ({ key }, children) => (
    // It takes the focus so that the arrow keys can scroll it.
    <View key={key} role="article" tabIndex={0} className="gap-3">
      {children}
    </View>
  ),
  heading2: ({ key }, children) => (
    <Text key={key} variant="heading" level={2} className="pt-3">
      {children}
    </Text>
  ),
  paragraph: ({ key }, children) => <Text key={key}>{children}</Text>,
  bullet_list: ({ key }, children) => (
    <View key={key} role="list" className="gap-2">
      {children}
    </View>
  ),
  list_item: ({ key }, children) => (
    <View key={key} role="listitem" className="flex-row gap-2.5">
      <Text aria-hidden color="brand">
        •
      </Text>
      <Text className="flex-1">{children}</Text>
    </View>
  ),
  strong: ({ key }, children) => (
    <Text key={key} variant="strong">
      {children}
    </Text>
  ),
  textgroup: (_node, children) => children,
  text: ({ content }) => content,
  softbreak: () => ' ',
};

export function PrivacyPolicy() {
  return <Markdown rules={rules}>{policy}</Markdown>;
}
