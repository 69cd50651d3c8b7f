export { preloadOrders } from './preload-orders';
