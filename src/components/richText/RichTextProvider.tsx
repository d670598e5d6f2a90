import type { ReactElement, ReactNode } from 'react';
import {
  HTMLContentModel,
  HTMLElementModel,
  RenderHTMLConfigProvider,
  TRenderEngineProvider,
} from 'react-native-render-html';
import { MathElement } from './MathElement';

const ELEMENT_MODELS = {
  math: HTMLElementModel.fromCustomModel<string, HTMLContentModel.block>({
    tagName: 'math',
    contentModel: HTMLContentModel.block,
    isOpaque: true,
  }),
};
const PARSER_OPTIONS = { recognizeSelfClosing: true };
const RENDERERS = { math: MathElement };

interface RichTextProviderProps {
  children: ReactNode;
}

/** Builds the MathML render engine. Mount it once, above every `RichText`. */
export function RichTextProvider({
  children,
}: RichTextProviderProps): ReactElement {
  return (
    <TRenderEngineProvider
      customHTMLElementModels={ELEMENT_MODELS}
      htmlParserOptions={PARSER_OPTIONS}
    >
      <RenderHTMLConfigProvider renderers={RENDERERS}>
        {children}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}
