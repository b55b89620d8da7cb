export { dayStart } from '../../domain/curve/clock';
