/** Entry of the preview page: the demo family's phones with controls beside them. */
import '@/platform/browser/installBuffer';
import '@/platform/browser/page.css';
import './page.css';
import './device.css';

import { renderPage } from '@/platform/browser/renderPage';

import { PreviewController } from './PreviewController';
import { PreviewPage } from './PreviewPage';

const controller = new PreviewController();
void controller.start();
renderPage(<PreviewPage controller={controller} />);
