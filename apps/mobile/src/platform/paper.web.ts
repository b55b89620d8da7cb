import './paper.css';

export const printReport: (() => void) | null = () => window.print();
